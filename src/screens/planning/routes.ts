export type PlanningParamList = {};

export const planningRoutes = {};
