export type MembersParamList = {};

export const membersRoutes = {};
