// mathjs publishes no types for its single files. Each exports a factory that takes its dependencies.
type MathjsFactory = <Made>(dependencies: object) => Made;

declare module '*/core/function/typed.js' {
  export const createTyped: MathjsFactory;
}
declare module '*/expression/parse.js' {
  export const createParse: MathjsFactory;
}
declare module '*Node.js' {
  export const createNode: MathjsFactory;
  export const createConstantNode: MathjsFactory;
  export const createFunctionNode: MathjsFactory;
  export const createOperatorNode: MathjsFactory;
  export const createParenthesisNode: MathjsFactory;
  export const createSymbolNode: MathjsFactory;
}
