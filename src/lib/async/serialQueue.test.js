import { createSerialQueue } from "./serialQueue";

test("a task starts after the previous one has settled, even by failing", async () => {
  const enqueueTask = createSerialQueue();
  const completedTasks = [];

  const firstTask = enqueueTask(async () => {
    await new Promise(setImmediate);
    completedTasks.push("first");
    throw new Error("first task failed");
  });
  await enqueueTask(() => completedTasks.push("second"));

  await expect(firstTask).rejects.toThrow("first task failed");
  expect(completedTasks).toEqual(["first", "second"]);
});
