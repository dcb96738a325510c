export { createFurnishedHome } from './furnished';
export { generateHome, type HomeOptions } from './generate-home';
export { applyService, SERVICE_DESCRIPTIONS, type ServiceDescription, type ServiceResult } from './services';
export { SERVICE_TRANSLATIONS, TRANSLATIONS } from './translations';
export type * from './types';
