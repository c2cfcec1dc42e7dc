export const STAGE_ROUTES = [];

export const STAGE_TABS = [];
