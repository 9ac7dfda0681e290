import fs from "node:fs";
import { partition, uniq } from "es-toolkit";
import { expect, it } from "vitest";
import credits from "./credits.json";

const FONT_SCOPE = "@expo-google-fonts/";

function readPackageJson(directory: string) {
  return JSON.parse(fs.readFileSync(`${directory}/package.json`, "utf8"));
}

function listRuntimeDependencies() {
  const workspaces = [
    "apps/mobile",
    ...fs.readdirSync("packages").map((name) => `packages/${name}`),
  ];
  const names = workspaces.flatMap((directory) =>
    Object.keys(readPackageJson(directory).dependencies ?? {}),
  );
  return uniq(names).filter((name) => !name.startsWith("@oftmet/"));
}

function isLibraryCredited(packageName: string) {
  const { license, repository } = readPackageJson(`node_modules/${packageName}`);
  const [, repositoryPath] = /([\w-]+\/[\w.-]+?)(\.git)?$/.exec(repository.url ?? repository)!;
  return credits.libraries.some(
    (credit) => credit.url === `https://github.com/${repositoryPath}` && credit.license === license,
  );
}

function isFontCredited(packageName: string) {
  const { license } = readPackageJson(`node_modules/${packageName}`);
  return credits.fonts.some(
    (credit) =>
      FONT_SCOPE + credit.name.toLowerCase().replaceAll(" ", "-") === packageName &&
      license === `MIT AND ${credit.license}`,
  );
}

const [fontPackages, libraryPackages] = partition(listRuntimeDependencies(), (name) =>
  name.startsWith(FONT_SCOPE),
);

it("credits every library with the repository and license of its package.json", () => {
  expect(libraryPackages.filter((name) => !isLibraryCredited(name))).toEqual([]);
});

it("credits every font with the font license of its package.json", () => {
  expect(fontPackages.filter((name) => !isFontCredited(name))).toEqual([]);
});
