/** The parts of a report for the kinds that are neither picture nor sound. */
export interface DocumentParts {}
