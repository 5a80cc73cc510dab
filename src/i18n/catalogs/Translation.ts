/** The keys of the English catalog section `Source`, with any text. A missing key fails the type check. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
