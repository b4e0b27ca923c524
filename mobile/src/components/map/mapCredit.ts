export const MAP_CREDIT = '© OpenStreetMap contributors';
