// Styles added to the document's own stylesheet, using its colours.
import {ownMarkup} from '../../core/documents/index.js';

export const PAGE_STYLES = ownMarkup(`
.standing{display:flex;flex-wrap:wrap;align-items:center;gap:12px 20px;padding:18px 20px;border-bottom:1px solid var(--hair);background:var(--paper)}
.standing>div{flex:1 1 340px;display:grid;gap:2px}
.standing nav{flex:1 1 auto;display:flex;flex-wrap:wrap;gap:8px}
.standing.good{background:var(--goodTint)}
.standing.good h2{color:var(--good)}
.standing.warn{background:var(--warningTint)}
.standing.warn h2{color:var(--warning)}
.button{display:flex;align-items:center;justify-content:center;min-height:54px;padding:8px 16px;border:1px solid var(--muted);border-radius:8px;background:var(--paper);color:var(--ink);font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button.small{flex:1 1 auto;min-height:48px;font-size:.94rem}
.button.main{border-color:var(--brand);background:var(--brand);color:var(--onBrand)}
.button:active{opacity:.75}
:focus-visible{outline:3px solid var(--accent);outline-offset:2px}
.part{display:grid;gap:10px;min-width:0;padding:0;border:0}
.part legend{padding:0 0 6px}
.part legend,.part h2{color:var(--accent)}
.part .is-small{color:var(--muted)}
.boxed{padding:20px 16px;border:1px solid var(--hair);border-top:4px solid var(--brand);border-radius:0 0 8px 8px}
.extra{display:flex;flex-wrap:wrap;align-items:center;gap:12px;min-height:60px;padding:12px;border:1px solid var(--hair);border-radius:8px}
label.extra{cursor:pointer}
.extra:has(:checked){border-color:var(--accent);background:var(--tint)}
.extra input{flex:none;width:24px;height:24px;accent-color:var(--accent)}
.extra>span{flex:1 1 6rem;display:grid}
.extra b{flex:none}
.sum{display:flex;flex-wrap:wrap;justify-content:space-between;align-items:baseline;column-gap:12px;padding:12px;border-radius:8px;background:var(--tint)}
.sum .is-small{flex-basis:100%;text-align:right}
#name,#reason{width:100%;min-height:54px;padding:12px;border:1px solid var(--muted);border-radius:8px;background:var(--paper);color:var(--ink);font:inherit}
#name[aria-invalid],#reason[aria-invalid]{border-color:#B3261E}
.problem{color:#B3261E}
.sum.problem{background:#FDECEA}
#answer,#extras,#pay{scroll-margin-top:16px}
#answer summary{margin-top:8px;padding:13px 0;color:var(--muted);cursor:pointer}`);
