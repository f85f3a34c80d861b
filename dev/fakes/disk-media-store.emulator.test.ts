import { defineMediaStoreContract } from '../testing/media-store-contract';

import { diskMediaStore } from './disk-media-store';

defineMediaStoreContract(() => diskMediaStore);
