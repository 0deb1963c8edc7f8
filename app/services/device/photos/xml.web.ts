export function xmlParser(): DOMParser {
  return new DOMParser();
}
