import { sharesBars } from './sharesBars';
import type { StillSet } from './StillSet';
import type { Evidence } from './weighShift';

export interface Member {
  source: number;
  /** Its first row on the group's page. */
  position: number;
}

/** Stills whose places on one page are known, and the matches that placed them. */
export interface Group {
  members: Member[];
  moves: { a: number; b: number; evidence: Evidence }[];
}

/** A frame that matches none of the last few is not searched for further back. */
const LOOK_BACK = 3;
/** Enough to sort about twenty shuffled screenshots, and a bound on the time spent on fifty. */
const MOST_SEARCHES = 200;
/** With this few groups every pair is tried, whether or not they look like one app. */
const FEW_GROUPS = 8;

const join = async (
  set: StillSet,
  group: Group,
  source: number,
  mayRise: boolean,
): Promise<boolean> => {
  for (const member of group.members.slice(-LOOK_BACK).reverse()) {
    const link = await set.link(member.source, source);
    if (link.kind === 'twin') return true;
    if (link.kind === 'edited') return false;
    if (link.kind !== 'moved') continue;
    const position = member.position + link.evidence.shift;
    if (!mayRise && Math.round(position) < 0) return false;
    group.members.push({ source, position });
    group.moves.push({ a: member.source, b: source, evidence: link.evidence });
    return true;
  }
  return false;
};

/** Chains the stills in the order given. Unless `mayRise`, none may lie above its group's first. */
export const chainStills = async (
  set: StillSet,
  mayRise: boolean,
  onChained?: (count: number) => void,
): Promise<Group[]> => {
  const groups: Group[] = [];
  for (let source = 0; source < set.strips.length; source++) {
    const last = groups.at(-1);
    if (!last || !(await join(set, last, source, mayRise))) {
      groups.push({ members: [{ source, position: 0 }], moves: [] });
    }
    onChained?.(source + 1);
  }
  return groups;
};

const endsOf = ({ members }: Group): Member[] => {
  const sorted = [...members].sort((a, b) => a.position - b.position);
  return sorted.filter((_, i) => i === 0 || i === sorted.length - 1);
};

/** Joins groups whose ends overlap, nearest in the given order first. */
export const mergeGroups = async (
  set: StillSet,
  groups: Group[],
): Promise<Group[]> => {
  const owners = new Map<Member, Group>();
  for (const group of groups) {
    for (const end of endsOf(group)) owners.set(end, group);
  }
  const ends = [...owners.keys()].sort((a, b) => a.source - b.source);
  let left = groups;
  let searches = 0;
  for (let apart = 1; apart < ends.length; apart++) {
    for (let i = 0; i + apart < ends.length && searches < MOST_SEARCHES; i++) {
      const [a, b] = [ends[i], ends[i + apart]];
      const [ours, theirs] = [owners.get(a), owners.get(b)];
      if (!ours || !theirs || ours === theirs) continue;
      if (!set.comparable(a.source, b.source)) continue;
      await set.pace();
      const alike =
        groups.length <= FEW_GROUPS ||
        sharesBars(set.strips[a.source], set.strips[b.source]);
      if (!alike) continue;
      searches++;
      const link = await set.link(a.source, b.source);
      if (link.kind !== 'moved' && link.kind !== 'twin') continue;
      const shift = link.kind === 'moved' ? link.evidence.shift : 0;
      const by = a.position + shift - b.position;
      for (const member of theirs.members) {
        member.position += by;
        if (owners.has(member)) owners.set(member, ours);
      }
      ours.members.push(...theirs.members);
      ours.moves.push(...theirs.moves);
      if (link.kind === 'moved') {
        ours.moves.push({ a: a.source, b: b.source, evidence: link.evidence });
      }
      left = left.filter((group) => group !== theirs);
    }
  }
  return left;
};
