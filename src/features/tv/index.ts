export { OverscanProvider } from './overscan-provider';
