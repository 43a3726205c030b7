export * from './api.generated';
export { generatedApi as api } from './api.generated';
export * from './apiError';
export { sendRequest } from './sendRequest';
