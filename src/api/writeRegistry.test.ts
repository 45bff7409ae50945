import { readdirSync } from "node:fs";

import { writeDefinitions } from "./writeRegistry";

it("registers every write definition under a type of its own", () => {
  const definitions = readdirSync(`${__dirname}/writes`)
    .filter((fileName) => !fileName.includes(".test."))
    .flatMap((fileName) => Object.values(require(`./writes/${fileName}`)));

  expect(new Set(writeDefinitions.values())).toEqual(new Set(definitions));
});
