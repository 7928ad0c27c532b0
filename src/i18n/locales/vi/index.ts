export const shared = {};

export const phone = {};
