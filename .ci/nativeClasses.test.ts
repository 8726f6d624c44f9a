// The browser preview applies any CSS. A phone applies only what NativeWind can compile.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import postcss from 'postcss';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import tailwindcss from 'tailwindcss';
import ts from 'typescript';

// Matches `className`, `contentContainerClassName`, `VARIANT_CLASSES` and `mergeClasses`.
const CLASS_HOLDER_NAME = /class(name|es)s?$/i;

function isClassHolder(node: ts.Node): boolean {
  const name = ts.isCallExpression(node) ? node.expression : (node as ts.NamedDeclaration).name;
  return name !== undefined && ts.isIdentifier(name) && CLASS_HOLDER_NAME.test(name.text);
}

/** False for a string that is compared, or is a key or a type. */
function isResultString(node: ts.Node): boolean {
  const { parent } = node;
  const isCompared = ts.isBinaryExpression(parent) && /==/.test(parent.operatorToken.getText());
  const isKey = ts.isPropertyAssignment(parent) && parent.name === node;
  return !isCompared && !isKey && !ts.isLiteralTypeNode(parent);
}

function listClasses(node: ts.Node, isInsideHolder = false): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return isInsideHolder && isResultString(node) ? (node.text.match(/\S+/g) ?? []) : [];
  }
  return node
    .getChildren()
    .flatMap((child) => listClasses(child, isInsideHolder || isClassHolder(node)));
}

function listUsedClasses(): string[] {
  const classes = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .flatMap((name) => {
      const text = readFileSync(path.join('src', name), 'utf8');
      return listClasses(ts.createSourceFile(name, text, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classes)];
}

async function compileNativeRules() {
  process.env.NATIVEWIND_OS = 'ios';
  const { css } = await postcss(tailwindcss('tailwind.config.js')).process(
    readFileSync('src/global.css'),
    { from: undefined },
  );
  return cssToReactNativeRuntime(css, { ignorePropertyWarningRegex: ['^--tw-'] }).rules ?? {};
}

test('every class in the app has a native rule', async () => {
  const rules = await compileNativeRules();

  const unsupportedClasses = listUsedClasses().filter((name) => {
    // `n` holds a class's normal rules, and `d` a rule's declarations.
    return !rules[name]?.n?.some((rule) => rule.d?.length);
  });

  assert.deepEqual(unsupportedClasses, []);
});

test('the serif class names Lora on a phone', async () => {
  const rules = await compileNativeRules();

  assert.match(JSON.stringify(rules['font-serif']), /Lora_400Regular_Italic/);
});
