import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import { MODULES_DIRECTORY, sortByName, type ModuleDeclaration } from './kotlin-modules';

type Member = ts.ClassElement | ts.TypeElement;

function findDeclaration(file: ts.SourceFile, typeNode: ts.TypeNode): ts.Statement {
  const typeName = typeNode.getText();
  const declaration = file.statements.find(
    (statement) =>
      (ts.isClassDeclaration(statement) ||
        ts.isInterfaceDeclaration(statement) ||
        ts.isTypeAliasDeclaration(statement)) &&
      statement.name?.text === typeName,
  );
  if (!declaration) throw new Error(`${file.fileName} does not declare the type ${typeName}.`);
  return declaration;
}

function getMembers(file: ts.SourceFile, node: ts.Node): readonly Member[] {
  if (ts.isTypeReferenceNode(node)) return getMembers(file, findDeclaration(file, node));
  if (ts.isTypeAliasDeclaration(node)) return getMembers(file, node.type);
  if (ts.isClassLike(node) || ts.isInterfaceDeclaration(node) || ts.isTypeLiteralNode(node)) return node.members;
  throw new Error(`${file.fileName}: ${node.getText()} is not an object type.`);
}

function getMemberName(member: Member): string {
  return member.name?.getText() ?? '';
}

function isMethod(member: Member): member is ts.MethodDeclaration | ts.MethodSignature {
  return ts.isMethodDeclaration(member) || ts.isMethodSignature(member);
}

function parseModuleType(file: ts.SourceFile, name: string, typeNode: ts.TypeNode): ModuleDeclaration {
  const declaration = findDeclaration(file, typeNode);
  const members = getMembers(file, declaration);
  const canExtend = ts.isClassDeclaration(declaration) || ts.isInterfaceDeclaration(declaration);
  const eventsType = canExtend ? declaration.heritageClauses?.[0]?.types[0]?.typeArguments?.[0] : undefined;

  const functions = members.filter(isMethod).map((method) => ({
    name: getMemberName(method),
    isAsync: method.type?.getText().startsWith('Promise<') ?? false,
    parameterCount: method.parameters.length,
  }));
  return {
    name,
    functions: sortByName(functions),
    properties: members.flatMap((member) => (isMethod(member) ? [] : getMemberName(member))).sort(),
    events: eventsType ? getMembers(file, eventsType).map(getMemberName).sort() : [],
  };
}

function findModuleTypes(file: ts.SourceFile, node: ts.Node): ModuleDeclaration[] {
  if (!ts.isCallExpression(node) || !/^require(Optional)?NativeModule$/.test(node.expression.getText())) {
    return node.getChildren().flatMap((child) => findModuleTypes(file, child));
  }
  const [nameNode] = node.arguments;
  const typeNode = node.typeArguments?.[0];
  if (!nameNode || !ts.isStringLiteral(nameNode) || !typeNode) {
    throw new Error(`${file.fileName}: ${node.getText()} needs a type argument and a string literal.`);
  }
  return [parseModuleType(file, nameNode.text, typeNode)];
}

/** Reads the type argument of each `requireNativeModule<Type>('Name')` in modules/. */
export function readTypeScriptModules(): ModuleDeclaration[] {
  return globSync('**/*.ts', { cwd: MODULES_DIRECTORY }).flatMap((relativePath) => {
    const source = readFileSync(path.join(MODULES_DIRECTORY, relativePath), 'utf8');
    const file = ts.createSourceFile(relativePath, source, ts.ScriptTarget.Latest, true);
    return findModuleTypes(file, file);
  });
}
