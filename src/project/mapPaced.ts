import { unattended } from '@/helpers/job';
import { pacerFor } from '@/stitch/pacer';

/** Works through `inputs` in turn, and lets the screen draw on the way. */
export const mapPaced = async <Input, Result>(
  inputs: Input[],
  work: (input: Input) => Promise<Result>,
): Promise<Result[]> => {
  const pace = pacerFor(unattended);
  const results: Result[] = [];
  for (const input of inputs) {
    await pace();
    results.push(await work(input));
  }
  return results;
};
