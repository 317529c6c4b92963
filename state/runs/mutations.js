export * from "./itemMutations";
export * from "./requestMutations";
export * from "./runMutations";
