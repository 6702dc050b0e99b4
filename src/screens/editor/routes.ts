export type EditorParamList = {};

export const editorRoutes = {};
