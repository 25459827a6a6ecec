import { unattended } from '@/helpers/job';
import { pacerFor } from '@/stitch/pacer';

/** A browser makes each rest last 4 ms, so shorter slices would slow the work. */
const SLICE_MS = 40;

/** Shared by all work on pixels, so that many small jobs in a row give way to the screen too. */
export const pace = pacerFor(unattended, SLICE_MS);
