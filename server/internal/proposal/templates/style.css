@page { size: A4; margin: 0; }
:root { --navy: #0C1F3F; --accent: #CE4302; --orange: #FD7332; --peach: #FFD0B3; --muted: #6B7280; --rule: #E5E7EB; --tint: #F4F6FA; --slate: #A9B4C8; --green: #0E8F66; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: 210mm; font: 9.5pt/1.4 Lato, Helvetica, Arial, sans-serif; font-variant-ligatures: none; color: #111827; overflow-wrap: anywhere; counter-reset: sheet; }
svg { display: block; flex: none; font-size: 2.6px; text-rendering: geometricPrecision; }
.definitions { position: absolute; width: 0; height: 0; }
.page { position: relative; display: flex; flex-direction: column; gap: 4mm; width: 210mm; height: 296.5mm; padding: 16mm 16mm 20mm; overflow: hidden; counter-increment: sheet; }
.page + .page { page-break-before: always; }
.page > * { flex: none; }
.muted { color: var(--muted); }
.eyebrow { font-size: 8pt; font-weight: 700; letter-spacing: .08em; text-transform: uppercase; color: var(--accent); }
h2, h3 { color: var(--navy); }
h2 { font-size: 19pt; line-height: 1.2; }
h3 { font-size: 10.5pt; }
header { padding-bottom: 3mm; }
header h2 { margin: 1.5mm 0; }
header h2 + p { color: var(--muted); }
footer { position: absolute; left: 16mm; right: 16mm; bottom: 9mm; display: flex; gap: 6mm; padding-top: 2.5mm; border-top: .25mm solid var(--rule); font-size: 7.5pt; color: var(--muted); white-space: nowrap; }
footer .issuer { flex: 1; min-width: 0; overflow: hidden; text-overflow: ellipsis; font-weight: 700; color: var(--navy); }
.page-number::after { content: counter(sheet); font-weight: 700; color: var(--accent); }

.cover { gap: 0; padding: 0 0 13mm; }
.brand { display: flex; align-items: center; gap: 6mm; min-height: 28mm; padding: 5mm 16mm; font-size: 13pt; line-height: 1.2; color: var(--navy); }
.brand img { flex: none; max-width: 56mm; max-height: 16mm; }
.cover .hero { position: relative; flex: 1; display: flex; flex-direction: column; min-height: 0; padding: 16mm 16mm 0; overflow: hidden; background: linear-gradient(#0C1F3F, #2E4161); color: #FFF; }
.hero .eyebrow { font-size: 10pt; color: #FD8F5A; }
.hero h1 { position: relative; margin-top: 2mm; font-size: 34pt; line-height: 1.1; }
.sun { position: absolute; top: -14mm; right: -12mm; width: 88mm; height: 88mm; fill: var(--orange); }
.house { position: absolute; left: 8mm; top: 50mm; width: 194mm; height: calc(100% - 66mm); color: #182846; --zones: hidden; }
.zone { visibility: var(--zones, visible); }
.figures { position: relative; display: flex; margin: -13mm 16mm 0; padding: 5.5mm 0; border: .25mm solid var(--rule); border-top: 1mm solid var(--orange); border-radius: 2mm; background: #FFF; text-align: center; }
.figures div { flex: 1 1 auto; padding: 0 2mm; }
.figures div + div { border-left: .25mm solid var(--rule); }
.figures dd { font-size: 19pt; font-weight: 700; line-height: 1.2; color: var(--navy); }
.figures small { font-size: 10.5pt; }
dt { font-size: 8.5pt; color: var(--muted); }
.recipient { display: flex; gap: 10mm; min-height: 42mm; padding: 11mm 16mm 0; font-size: 10.5pt; }
.recipient .client { flex: 1; min-width: 0; }
.recipient .eyebrow, .recipient h2 { margin-bottom: 1.5mm; }
.recipient .dates { flex: none; text-align: right; font-size: 9.5pt; line-height: 1.6; }

.views { display: flex; flex-wrap: wrap; justify-content: space-between; row-gap: 4mm; }
.views svg { border-radius: 2.5mm; background: var(--tint); color: #DDE2E8; fill: var(--muted); }
.caption { font-size: 2.9px; font-weight: 700; fill: var(--navy); }
.north { fill: var(--accent); }
.scale-bar { fill: none; stroke: var(--muted); stroke-width: .25; }
circle.marker { fill: #FFF; stroke: var(--navy); stroke-width: .25; }
text.marker { font-weight: 700; text-anchor: middle; fill: var(--navy); }
.legend { display: flex; justify-content: center; gap: 5mm; font-size: 8pt; color: var(--muted); }
i { display: inline-block; width: 2.4mm; height: 2.4mm; margin-right: 1.5mm; border-radius: .6mm; }
i.panel { background: #183062; }
i.shade { background: #A8688A; }
i.consumption { width: 4mm; height: .6mm; vertical-align: middle; background: var(--navy); }
.self { background: var(--orange); fill: var(--orange); }
.surplus { background: var(--peach); fill: var(--peach); }
.grid, .deficit { background: var(--slate); fill: var(--slate); }
.gain { background: var(--green); fill: var(--green); }
polyline.consumption { fill: none; stroke: var(--navy); stroke-width: .5; stroke-linejoin: round; }

table { width: 100%; border-collapse: collapse; }
th, td { height: 9mm; padding: 0 2mm; text-align: right; }
th:first-child, td:first-child, th.left, td.left, td.name { text-align: left; }
th { height: 7.5mm; border-bottom: .35mm solid var(--navy); font-size: 8pt; color: var(--muted); white-space: nowrap; }
tbody { border-bottom: .25mm solid var(--rule); }
tfoot td { background: var(--tint); font-weight: 700; color: var(--navy); }
.faces { table-layout: fixed; font-size: 8.5pt; }
.faces td { height: 7.25mm; }
.faces .continued td { height: 4.2mm; vertical-align: top; }
.faces td.name { padding: 1mm 0; font-weight: 700; line-height: 1.25; }
col.number { width: 9mm; }
col.name { width: 42mm; }
col.direction { width: 29mm; }
.badge { display: block; width: 4.8mm; border-radius: 50%; background: var(--navy); font-size: 7pt; font-weight: 700; line-height: 4.8mm; text-align: center; color: #FFF; }

.heading { display: flex; justify-content: space-between; align-items: baseline; margin: 2mm 0 -3mm; }
.chart { overflow: visible; }
.chart line { stroke: var(--rule); stroke-width: .2; }
.chart line.zero { stroke: var(--muted); }
.chart text { text-anchor: middle; fill: var(--muted); }
.chart .scale { text-anchor: end; }
.chart .value { font-weight: 700; fill: var(--navy); }
.columns { display: flex; gap: 8mm; margin-top: 4mm; }
.columns > div { width: 85mm; }
.card { padding: 5mm; border-radius: 2.5mm; background: var(--tint); }
.figure { font-size: 20pt; font-weight: 700; color: var(--accent); }
.figure small { font-size: 9.5pt; font-weight: 400; color: var(--muted); }
.split { height: 3mm; margin: 1mm 0 3mm; border-radius: 1.5mm; overflow: hidden; }
.split div { height: 100%; }
.line { display: flex; justify-content: space-between; line-height: 1.7; }

.price { display: flex; gap: 4mm; margin-bottom: 3mm; }
.price div { flex: 1 1 auto; padding: 6mm; border-radius: 2.5mm; background: var(--tint); }
.price dd { font-size: 22pt; font-weight: 700; color: var(--navy); }
.price .main { flex-grow: 3; background: var(--navy); }
.price .main dt { color: #D1D5DB; }
.price .main dd { color: #FFF; }
table + .heading { margin-top: 7mm; }
.chart + table { margin-top: 3mm; }

.assumptions td { height: 10.5mm; }
.method { display: flex; gap: 7mm; margin: 7mm 0; color: #374151; }
.method div { flex: 1; padding-top: 2.5mm; border-top: .7mm solid var(--orange); }
.method h3, .notice h3 { margin-bottom: 1mm; }
.notice { padding: 5mm 6mm; border-radius: 2.5mm; background: #FFF3EB; }
.contact { display: flex; align-items: flex-end; gap: 8mm; margin-top: auto; padding: 8mm; border-radius: 2.5mm; background: var(--navy); color: #D1D5DB; }
.contact div { flex: 3; min-width: 0; }
.contact div + div { flex: 2; text-align: right; }
.contact .eyebrow { color: #FD8F5A; }
.contact h3 { margin: 1mm 0; font-size: 13pt; line-height: 1.2; }
.contact h3, .contact strong { color: #FFF; }
.long-name .party { font-size: 11pt; }
.long-text, .long-text .party { font-size: 7.5pt; line-height: 1.25; }
.contact.long-text { gap: 4mm; padding: 4mm; }
.contact.long-text div:first-child { flex: 5; }
.credit { font-size: 7.5pt; color: var(--muted); }
