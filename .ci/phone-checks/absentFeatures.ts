import {parseSync, traverse, type NodePath} from '@babel/core';
import {ABSENT_MEMBERS, GLOBALS} from './hermes';

/** Under `typeof`, or where a failure is caught. */
const isTentative = (path: NodePath) =>
  path.parentPath?.isUnaryExpression({operator: 'typeof'}) ||
  path.find(
    ({key, parentPath}) => key === 'block' && !!parentPath?.isTryStatement(),
  );

/** What the code uses that Hermes lacks, each with whether it ever tests for it. */
export const absentFeaturesOf = (code: string) => {
  const found = new Map<string, boolean>();
  const note = (name: string, isTested: unknown) =>
    found.set(name, found.get(name) || Boolean(isTested));

  traverse(parseSync(code, {configFile: false, sourceType: 'script'})!, {
    ReferencedIdentifier: path => {
      const {name} = path.node;
      if (!GLOBALS.has(name) && !path.scope.getBinding(name)) {
        note(name, isTentative(path));
      }
    },
    MemberExpression: ({node: {object, property, computed}, key}) => {
      if (!computed && 'name' in property) {
        const member = `.${property.name}`;
        [member, `${'name' in object && object.name}${member}`]
          .filter(name => ABSENT_MEMBERS.has(name))
          .forEach(name => note(name, key !== 'callee'));
      }
    },
  });
  return found;
};
