export interface MediaCallables {}
