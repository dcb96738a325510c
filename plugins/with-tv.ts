import type { ConfigPlugin } from 'expo/config-plugins';

const withTv: ConfigPlugin = (config) => config;

export default withTv;
