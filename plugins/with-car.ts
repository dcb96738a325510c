import type { ConfigPlugin } from 'expo/config-plugins';

const withCar: ConfigPlugin = (config) => config;

export default withCar;
