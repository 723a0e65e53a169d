const ROOT_LAYOUT_PATH = '/mobile/app/_layout.tsx';
const FORBIDDEN_MODULE_PATTERNS = [/^\/(dev|test|server)\//, /^\/(mobile|domain)\/.*\.test\.tsx?$/];

/** `sources` are the module paths of a Metro source map, where `/` is the workspace root. */
export function findForbiddenModules(sources: string[]): string[] {
  // If Metro changed its path format, no pattern would match and every bundle would pass.
  if (!sources.includes(ROOT_LAYOUT_PATH)) {
    throw new Error(`The source map does not list ${ROOT_LAYOUT_PATH}.`);
  }
  return sources.filter((source) =>
    FORBIDDEN_MODULE_PATTERNS.some((pattern) => pattern.test(source)),
  );
}
