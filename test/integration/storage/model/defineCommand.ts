import * as fc from 'fast-check';

import type { WriteFault } from '../support/runWithWriteFault';
import type { TestApp } from '../support/testApp';
import type { Model } from './model';
import { verifyIsPro } from './verification';

/** Half of the changes run without a fault. Most have fewer than three writes. */
export const faultArbitrary = fc.option(
  fc.record<WriteFault>({
    kind: fc.constantFrom('failure', 'interruption'),
    writeIndex: fc.oneof(fc.nat(2), fc.nat(10)),
  }),
  { nil: undefined, freq: 2 },
);

export function defineCommand<Input>(
  name: string,
  inputArbitraries: { [Name in keyof Input]: fc.Arbitrary<Input[Name]> },
  runCommand: (model: Model, app: TestApp, input: Input) => Promise<void>,
  isApplicable: (model: Model) => boolean = () => true,
): fc.Arbitrary<fc.AsyncCommand<Model, TestApp>> {
  return fc.record<Input>(inputArbitraries).map((input) => ({
    check: isApplicable,
    async run(model, app) {
      await runCommand(model, app, input as Input);
      verifyIsPro(model, app);
    },
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}
