export function getElement<Type extends Element>(selector: string, type: new () => Type): Type {
  const element = document.querySelector(selector);
  if (!(element instanceof type)) throw new Error(`Selector ${selector} matches no ${type.name}`);
  return element;
}
