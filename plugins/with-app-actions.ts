import type { ConfigPlugin } from 'expo/config-plugins';

const withAppActions: ConfigPlugin = (config) => config;

export default withAppActions;
