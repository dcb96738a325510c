export { PermissionHint } from './permission-hint';
