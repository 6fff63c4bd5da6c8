import { runSeeds } from "./jobs";

process.on("message", (seeds: number[]) => runSeeds(seeds, (report) => process.send!(report)));
// The parent has all its reports, or is gone.
process.on("disconnect", () => process.exit());
