declare module '@env' {
  export const TILLBOOK_API_URL: string | undefined;
}
