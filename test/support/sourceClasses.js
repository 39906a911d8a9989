import { parseSync, traverse } from '@babel/core';

import { readSourceFiles } from './sourceFiles';

const CLASS_HOLDER_PATTERN = /class(name|es)$/i;
const PARSER_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };

/** True for a JSX attribute, variable, function, property or parameter that is named for classes. */
function isClassHolder({ node }) {
  const identifier = node.name ?? node.id ?? node.key ?? node.left;
  return CLASS_HOLDER_PATTERN.test(identifier?.name ?? '');
}

function listFileClasses(source) {
  const classNames = [];
  traverse(parseSync(source, PARSER_OPTIONS), {
    StringLiteral(literal) {
      const isComparisonOperand = literal.parentPath.isBinaryExpression();
      if (!isComparisonOperand && literal.findParent(isClassHolder)) {
        classNames.push(...literal.node.value.split(' '));
      }
    },
  });
  return classNames;
}

/** Unlike Tailwind's own scan, this keeps a misspelled class and skips words such as "inline". */
export function listSourceClasses() {
  const classNames = readSourceFiles('src').flatMap(listFileClasses);
  return [...new Set(classNames)];
}
