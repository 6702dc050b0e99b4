export type DataTransferParamList = {};

export const dataTransferRoutes = {};
