import { createContext, Script } from 'node:vm';
import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import BaseMethods from '@mathjax/src/js/input/tex/base/BaseMethods.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import { Configuration } from '@mathjax/src/js/input/tex/Configuration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import { CommandMap } from '@mathjax/src/js/input/tex/TokenMap.js';
import type { ParseMethod } from '@mathjax/src/js/input/tex/Types.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { FORMULA_TIMEOUT_MS } from './limits';
import { TypesettingError } from './typesettingError';

export interface RenderedTex {
  /** Holds one `svg` per unbreakable part, with an `mjx-break` between parts. */
  container: LiteElement;
  mathMl: MmlNode;
}

type Converter = (tex: string, display: boolean) => RenderedTex;

const OVERRIDES_PACKAGE = 'overrides';

/** Every user's formulas share one parser, so commands that keep state in it are refused. */
const STATEFUL_COMMANDS = ['DeclareMathOperator', 'newcolumntype', 'label', 'ref', 'eqref'];

function rejectCommand(_parser: unknown, command: unknown): never {
  throw new TypesettingError(`${String(command)} is not supported`);
}

const overrides = new CommandMap(OVERRIDES_PACKAGE, {
  ...Object.fromEntries(STATEFUL_COMMANDS.map(command => [command, rejectCommand])),
  // The standard \tag is placed at the page margin, and the page width is unknown here.
  tag: [BaseMethods.Macro as ParseMethod, '\\qquad\\text{(#1)}', 1],
});
Configuration.create(OVERRIDES_PACKAGE, { handler: { macro: [overrides.name] }, priority: 1 });

mathjax.asyncLoad = (moduleName: string) => import(moduleName);
RegisterHTMLHandler(liteAdaptor());

function createConverter(): Converter {
  const input = new TeX({
    packages: ['base', 'ams', 'mhchem', 'boldsymbol', OVERRIDES_PACKAGE],
    formatError(_jax: unknown, error: { message: string }) {
      throw new TypesettingError(error.message);
    },
  });
  // MathJax expands the column repeat *{n}{c} in one allocation, which no timeout can interrupt.
  input.parseOptions.columnParser.columnHandler['*'] = () => {
    throw new TypesettingError('Write out the columns, as in {ccc}');
  };
  const output = new SVG({ fontCache: 'none', linebreaks: { inline: true } });
  output.addExtension(MathJaxMhchemFontExtension);
  const document = mathjax.document('', { InputJax: input, OutputJax: output });
  return (tex, display) => {
    const container = document.convert(tex, { display }) as LiteElement;
    return { container, mathMl: input.parseOptions.root };
  };
}

let convertTex = createConverter();

// A vm timeout is Node's way to interrupt synchronous code. It is not used as a sandbox.
const taskContext = createContext();
const taskScript = new Script('task()');

/** Work grows with length, with nesting, and with the cells of an environment. */
function isCheapToConvert(tex: string): boolean {
  const braceCount = tex.split('{').length - 1;
  return tex.length <= 200 && braceCount <= 6 && !tex.includes('\\begin');
}

function convertWithTimeout(tex: string, display: boolean): RenderedTex {
  // The timeout's watchdog thread would double the cost of a usual formula.
  if (isCheapToConvert(tex)) {
    return convertTex(tex, display);
  }
  taskContext.task = () => convertTex(tex, display);
  return taskScript.runInContext(taskContext, {
    timeout: FORMULA_TIMEOUT_MS,
    displayErrors: false,
  });
}

/** Throws TypesettingError if `tex` is invalid or exceeds FORMULA_TIMEOUT_MS. */
export async function renderTex(tex: string, display: boolean): Promise<RenderedTex> {
  try {
    // MathJax aborts a conversion to load a font file, and this runs it again afterwards.
    return await mathjax.handleRetriesFor(() => convertWithTimeout(tex, display));
  } catch (error) {
    if (error instanceof TypesettingError) {
      throw error;
    }
    // A timeout or a stack overflow can leave the converter in an inconsistent state.
    convertTex = createConverter();
    throw new TypesettingError('It is too complex', { cause: error });
  }
}
