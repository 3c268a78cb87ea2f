export const MAX_LENGTH = 200;
export const MAX_DEPTH = 20;

export const TOO_LONG = `Too long: keep it within ${MAX_LENGTH} characters`;
export const TOO_DEEP = `Too deeply nested: keep it within ${MAX_DEPTH} levels`;

/** Input that cannot be judged. Its message is shown to the user and names the cause. */
export class Refusal extends Error {}
