// Prints the text of each page of the PDF on standard input, as JSON. It is a
// program of its own because Jest cannot load pdf.js, an ES module.
import {buffer} from 'node:stream/consumers';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({data, verbosity: 0}).promise;
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const {items} = await page.getTextContent();
  const text = items.map(item => item.str).join(' ');
  pages.push(text.replace(/\s+/g, ' '));
}
console.log(JSON.stringify(pages));
