export type ContactsParamList = {};

export const contactsRoutes = {};
