import { addWriteSequence } from "./addWriteSequence";

async function sendRequests(requestCount: number) {
  const sequences: string[][] = [];
  const fetch = addWriteSequence(async (request) => {
    sequences.push(request.headers.get("Write-Sequence")!.split(":"));
    return new Response(null, { status: 204 });
  });
  for (let index = 0; index < requestCount; index += 1) {
    await fetch(new Request("http://127.0.0.1/me", { method: "PATCH" }));
  }
  return sequences;
}

test("numbers the requests of one stream in order", async () => {
  const sequences = await sendRequests(2);

  const streamId = sequences[0]![0];
  expect(sequences).toEqual([
    [streamId, "1"],
    [streamId, "2"],
  ]);
});

test("gives each stream its own id", async () => {
  const [first] = await sendRequests(1);
  const [second] = await sendRequests(1);

  expect(first).not.toEqual(second);
});
