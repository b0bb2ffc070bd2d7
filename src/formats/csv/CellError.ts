/** A cell that cannot be read. The message is the cause in the flyer's words, such as "is not a number". */
export class CellError extends Error {}
