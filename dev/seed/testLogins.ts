export const DEMO_EMAIL = 'demo@rinkreel.example';
