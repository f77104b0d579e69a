/** Field indices of the TFLite FlatBuffers schema. */
const MODEL_SUBGRAPHS = 2;
const SUBGRAPH_OUTPUTS = 2;
const SUBGRAPH_OPERATORS = 3;
const OPERATOR_INPUTS = 1;
const OPERATOR_OUTPUTS = 2;

/** The size of a reference, of a vector's length and of a tensor index. */
const WORD_BYTES = 4;

/** A FlatBuffers reference holds the distance from itself to its target. */
function followReference(model: Buffer, offset: number): number {
  return offset + model.readUInt32LE(offset);
}

/** Returns the offset of the vector in field `fieldIndex` of the table at `tableOffset`. */
function findVector(model: Buffer, tableOffset: number, fieldIndex: number): number {
  const vtableOffset = tableOffset - model.readInt32LE(tableOffset);
  return followReference(model, tableOffset + model.readUInt16LE(vtableOffset + 4 + 2 * fieldIndex));
}

function getElementOffset(vectorOffset: number, elementIndex: number): number {
  return vectorOffset + WORD_BYTES * (elementIndex + 1);
}

function readVector(model: Buffer, vectorOffset: number): number[] {
  const length = model.readUInt32LE(vectorOffset);
  return Array.from({ length }, (_, index) => model.readInt32LE(getElementOffset(vectorOffset, index)));
}

/** `values` must not be longer than the vector that it replaces. */
function overwriteVector(model: Buffer, vectorOffset: number, values: number[]): void {
  model.writeUInt32LE(values.length, vectorOffset);
  values.forEach((value, index) => model.writeInt32LE(value, getElementOffset(vectorOffset, index)));
}

/**
 * Returns a copy of a TFLite model that has only the outputs at `outputIndices`, in that order, and only the operators
 * that they depend on. LiteRT computes every output, and the pose model's unused mask and heatmap are over a third of its cost.
 */
export function pruneModel(originalModel: Uint8Array, outputIndices: readonly number[]): Buffer {
  const model = Buffer.from(originalModel);
  const subgraphs = findVector(model, followReference(model, 0), MODEL_SUBGRAPHS);
  const subgraph = followReference(model, getElementOffset(subgraphs, 0));
  const outputs = findVector(model, subgraph, SUBGRAPH_OUTPUTS);
  const operators = findVector(model, subgraph, SUBGRAPH_OPERATORS);

  const outputTensors = outputIndices.map((index) => readVector(model, outputs)[index]!);
  const requiredTensors = new Set(outputTensors);
  const requiredOperators: number[] = [];
  // Operators are stored in execution order, so one backward pass finds every dependency.
  for (let index = model.readUInt32LE(operators) - 1; index >= 0; index--) {
    const operator = followReference(model, getElementOffset(operators, index));
    const producedTensors = readVector(model, findVector(model, operator, OPERATOR_OUTPUTS));
    if (!producedTensors.some((tensor) => requiredTensors.has(tensor))) continue;
    requiredOperators.unshift(operator);
    for (const tensor of readVector(model, findVector(model, operator, OPERATOR_INPUTS))) requiredTensors.add(tensor);
  }

  const operatorReferences = requiredOperators.map((operator, index) => operator - getElementOffset(operators, index));
  overwriteVector(model, outputs, outputTensors);
  overwriteVector(model, operators, operatorReferences);
  return model;
}
