import { coalesceCalls } from "./coalesceCalls";

test("calls made during a run share one following run", async () => {
  let runCount = 0;
  const requestRun = coalesceCalls(async () => ++runCount);

  expect(await Promise.all([requestRun(), requestRun(), requestRun()])).toEqual([1, 2, 2]);
  expect(await requestRun()).toBe(3);
});

test("a failed run rejects only its own caller", async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error("timeout")).mockResolvedValue("fresh");
  const requestRun = coalesceCalls(task);

  const [firstRun, secondRun] = [requestRun(), requestRun()];

  await expect(firstRun).rejects.toThrow("timeout");
  expect(await secondRun).toBe("fresh");
});
