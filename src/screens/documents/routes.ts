export type DocumentsParamList = {};

export const documentsRoutes = {};
