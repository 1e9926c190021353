// Flags a click or a step in level wherever two of the committed pieces can meet.
import { checkJoins } from './joinFaults';
import { readPieceFiles } from './pieceFiles';

const { pairs, faults } = checkJoins(readPieceFiles());
console.log([...faults, `${faults.length} of ${pairs} pairs of pieces are flagged.`].join('\n'));
process.exitCode = faults.length > 0 ? 1 : 0;
