import type { Adjacency } from './adjacency';
import { getVertexCount, isPrivateEdge, PUBLIC_ZONE, type GraphData, type Topology } from './graph';

type WeightedTopology = Topology & Pick<GraphData, 'arcCosts' | 'edgeLengthsM'>;
type ArcPredicate = (arc: number) => boolean;

/** Calls `onFinish` in post-order for each vertex not yet visited that `root` reaches. */
type DepthFirstSearch = (root: number, onFinish: (vertex: number) => void) => void;

function createDepthFirstSearch(
  topology: Topology,
  { offsets, arcs }: Adjacency,
  isOpen: ArcPredicate,
): DepthFirstSearch {
  const isVisited = new Uint8Array(getVertexCount(topology));
  const nextOffsets = offsets.slice();
  return (root, onFinish) => {
    if (isVisited[root]) return;
    isVisited[root] = 1;
    const stack = [root];
    while (stack.length > 0) {
      const vertex = stack[stack.length - 1];
      if (nextOffsets[vertex] === offsets[vertex + 1]) {
        stack.pop();
        onFinish(vertex);
        continue;
      }
      const arc = arcs[nextOffsets[vertex]++];
      const head = topology.arcTails[arc ^ 1];
      if (isVisited[head] || !isOpen(arc)) continue;
      isVisited[head] = 1;
      stack.push(head);
    }
  };
}

/** Kosaraju's algorithm. Labels each vertex with one vertex of its strong component. */
function labelComponents(topology: Topology, adjacency: Adjacency, isOpen: ArcPredicate) {
  const labels = new Uint32Array(getVertexCount(topology));
  const postOrder: number[] = [];
  const searchForward = createDepthFirstSearch(topology, adjacency, isOpen);
  labels.forEach((_, root) => searchForward(root, (vertex) => postOrder.push(vertex)));
  const searchBackward = createDepthFirstSearch(topology, adjacency, (arc) => isOpen(arc ^ 1));
  for (const root of postOrder.reverse()) searchBackward(root, (vertex) => (labels[vertex] = root));
  return labels;
}

/** The strong component of each vertex, numbered by descending length of open arcs. */
function rankComponents(topology: WeightedTopology, adjacency: Adjacency, isOpen: ArcPredicate) {
  const labels = labelComponents(topology, adjacency, isOpen);
  const lengthsM = new Float64Array(labels.length);
  topology.arcTails.forEach((tail, arc) => {
    if (isOpen(arc)) lengthsM[labels[tail]] += topology.edgeLengthsM[arc >> 1];
  });
  const ranks = new Uint32Array(labels.length);
  labels
    .filter((label, vertex) => label === vertex)
    .sort((first, second) => lengthsM[second] - lengthsM[first])
    .forEach((label, rank) => (ranks[label] = rank));
  return labels.map((label) => ranks[label]);
}

/**
 * Finds the strong components, and divides each into zones. Its public zone is its longest part
 * that is strongly connected without private ways. Each connected remainder is a private zone: a
 * private drive together with the yard and the untagged tracks behind it.
 */
export function analyzeConnectivity(
  topology: WeightedTopology,
  adjacency: Adjacency,
): Pick<GraphData, 'vertexComponents' | 'vertexZones'> {
  const { arcTails, arcCosts } = topology;
  const isOpen = (arc: number) => arcCosts[arc] < Infinity;
  const vertexComponents = rankComponents(topology, adjacency, isOpen);
  const publicRanks = rankComponents(
    topology,
    adjacency,
    (arc) => isOpen(arc) && !isPrivateEdge(topology, arc >> 1),
  );

  const bestPublicRanks = new Uint32Array(publicRanks.length).fill(publicRanks.length);
  vertexComponents.forEach((component, vertex) => {
    bestPublicRanks[component] = Math.min(bestPublicRanks[component], publicRanks[vertex]);
  });
  const isPublic = (vertex: number) =>
    publicRanks[vertex] === bestPublicRanks[vertexComponents[vertex]];

  const privateLabels = labelComponents(
    topology,
    adjacency,
    (arc) =>
      (isOpen(arc) || isOpen(arc ^ 1)) && !isPublic(arcTails[arc]) && !isPublic(arcTails[arc ^ 1]),
  );
  const vertexZones = privateLabels.map((label, vertex) =>
    isPublic(vertex) ? PUBLIC_ZONE : label + 1,
  );
  return { vertexComponents, vertexZones };
}
