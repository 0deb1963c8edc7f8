import {DOMParser as XmlParser, onErrorStopParsing} from '@xmldom/xmldom';

export function xmlParser(): DOMParser {
  return new XmlParser({onError: onErrorStopParsing}) as unknown as DOMParser;
}
