import { onnx } from 'onnx-proto';

const floatTensor = (name: string): onnx.IValueInfoProto => ({
  name,
  type: { tensorType: { elemType: onnx.TensorProto.DataType.FLOAT } },
});

/** The part of an ONNX model that computes `outputs`, with the inner tensors in `inputs` supplied by the caller. */
export function extractSubgraph(model: onnx.ModelProto, inputs: string[], outputs: string[]): Uint8Array {
  const { node: nodes, initializer, input } = onnx.GraphProto.create(model.graph ?? {});
  const needed = new Set(outputs);
  const kept: onnx.INodeProto[] = [];
  // Nodes are stored in dependency order, so one backward pass finds every ancestor.
  for (const node of [...nodes].reverse()) {
    if (!node.output?.some((name) => name && needed.has(name) && !inputs.includes(name))) continue;
    kept.unshift(node);
    node.input?.forEach((name) => needed.add(name));
  }
  const isNeeded = ({ name }: { name?: string | null }): boolean => needed.has(name ?? '');
  return onnx.ModelProto.encode({
    irVersion: model.irVersion,
    opsetImport: model.opsetImport,
    graph: {
      name: 'subgraph',
      node: kept,
      initializer: initializer.filter(isNeeded),
      input: [...input.filter(isNeeded), ...inputs.map(floatTensor)],
      output: outputs.map(floatTensor),
    },
  }).finish();
}
