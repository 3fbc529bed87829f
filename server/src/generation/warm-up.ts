import type { Config } from '../config';
import type { GenerateCards } from './types';

/** Has prose, labelled lines, a list and a table, so that it reaches each kind of rule. */
const SAMPLE_NOTE = `# Rivers

A river is a natural stream of fresh water that flows towards a sea, a lake or another river. The
area of land that drains into one river is called its **drainage basin**. A tributary is a smaller
stream that joins a larger one, and the point at which they meet is known as a confluence. Discharge
refers to the volume of water that passes a point in one second. It rises after a storm because the
soil cannot absorb more rain.

Erosion is the process by which moving water wears away rock and soil. The river carries the loose
material, or sediment, until the current slows. Deposition occurs when the water no longer has the
energy to move its load. A meander, a wide bend in the channel, forms where the current cuts into
the outer bank. In 1802, John Playfair argued that rivers carve their own valleys.

## Landforms

- Delta: a low plain of sediment at the mouth of a river
- Levee: a raised bank that floods leave beside the channel
- Estuary: the tidal part of a river, where fresh water mixes with salt water

| Course | Gradient | Main process |
| ------ | -------- | ------------ |
| Upper  | Steep    | Erosion      |
| Middle | Moderate | Transport    |
| Lower  | Gentle   | Deposition   |
`;

/** Enough text for the JavaScript engine to optimise the inner loops. */
const SAMPLE_REPEAT_COUNT = 8;

/**
 * Runs the built-in generator once, if this process will use it. Its first run loads the
 * dictionaries and compiles the patterns, which would add seconds to a user's import.
 */
export async function warmUpGenerator(config: Config, generateCards: GenerateCards): Promise<void> {
  if (config.SERVER_ROLE === 'api' || config.LLM_BASE_URL) return;
  await generateCards({ kind: 'note', text: SAMPLE_NOTE.repeat(SAMPLE_REPEAT_COUNT), attempt: 1 });
}
