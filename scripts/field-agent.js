#!/usr/bin/env node
// The installed command. Node's version comes first, because better-sqlite3 crashes an older one outright.
import { findNode, handOver } from './node.js';

const node = findNode();
if (node === process.execPath) await import('../apps/server/dist/lib/cli.js');
else handOver(node, process.argv.slice(1), process.env);
