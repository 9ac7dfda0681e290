import { interceptSteps, isPageQuery } from "../support/faultInjection";
import { flushUpdates, pressButton, pressByRole, renderApp } from "../support/renderApp";
import { addProfile, addSighting, createTestJournal } from "../support/testJournal";

it("reloads only the queries that show a photo when its cutout finishes", async () => {
  const journal = await createTestJournal();
  const { environment } = journal;
  const profileId = await addProfile(journal, "Ginger");
  await journal.waitUntilIdle();
  environment.settings.cutout = "hang";
  // The earlier photo is on the timeline, but is the cover of neither the category nor the profile.
  await addSighting(journal, { profileId, takenAt: "2020-02-02T02:02:02" });
  await journal.close();

  const { cutout } = environment.ports;
  const statements: string[] = [];
  let finishCutout = () => {};
  environment.settings.cutout = "resolve";
  environment.ports = {
    ...interceptSteps(environment.ports, (stepName) => statements.push(stepName)),
    cutout: {
      ...cutout,
      run: (photoUri) =>
        new Promise((resolve) => (finishCutout = () => resolve(cutout.run(photoUri)))),
    },
  };
  await renderApp(journal);
  await pressByRole("tab", "Timeline");
  await pressByRole("tab", "Collection");
  await pressButton(/^Cat/);
  statements.length = 0;

  finishCutout();
  await flushUpdates();

  expect(statements.filter(isPageQuery)).toHaveLength(1);
});
