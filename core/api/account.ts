export interface AccountCallables {}
