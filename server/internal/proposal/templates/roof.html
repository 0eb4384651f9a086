{{define "faceTable"}}
<table class="faces">
<colgroup><col class="number"><col class="name"><col class="direction"></colgroup>
<thead><tr><th colspan="2">Pan de toiture</th><th class="left">Orientation</th><th>Pente</th><th>Surface</th><th>Panneaux</th><th>Ombrage</th><th>kWh par an</th></tr></thead>
{{- range .Rows}}
<tbody>
<tr>
<td><span class="badge">{{.Number}}</span></td>
{{- if .HasLongName}}<td class="name" colspan="7">{{.Label}}</td></tr><tr class="continued"><td colspan="2"></td>
{{- else}}<td class="name">{{.Label}}</td>{{end}}
<td class="left">{{formatDirection .Azimuth}} <span class="muted">{{formatCompact .Azimuth 0}}°</span></td>
<td>{{formatCompact .Tilt 1}}°</td>
<td>{{formatNumber .AreaM2 1}}&nbsp;m²</td>
<td>{{.PanelCount}}</td>
<td>{{formatCompact .ShadeLossPct 1}}&nbsp;%</td>
<td><strong>{{formatNumber .AnnualKWh 0}}</strong></td>
</tr>
</tbody>
{{- end}}
{{- with .Totals}}
<tfoot><tr><td colspan="4" class="left">Total</td><td>{{formatNumber .AreaM2 1}}&nbsp;m²</td><td>{{.PanelCount}}</td><td></td><td>{{formatNumber .AnnualKWh 0}}</td></tr></tfoot>
{{- end}}
</table>
{{end}}

<section class="page">
<header>
<p class="eyebrow">Votre installation</p>
<h2>{{.Roof.PanelCount}} panneau{{if gt .Roof.PanelCount 1}}x{{end}} de {{.Content.PanelWp}}&nbsp;Wc, soit {{formatCompact .KWp 2}}&nbsp;kWc</h2>
<p>Chaque pan est calculé selon sa pente, son orientation et ses ombres.</p>
</header>
<div class="views">
{{with .Roof.Plan}}
<svg width="{{.Width}}mm" height="{{.Height}}mm" viewBox="0 0 {{.Width}} {{.Height}}">
{{template "drawing" .}}
{{- range .Labels}}<circle class="marker" cx="{{.X}}" cy="{{.Y}}" r="2.1"/><text class="marker" x="{{.X}}" y="{{.Y}}" dy="0.9">{{.Number}}</text>{{end}}
<text class="caption" x="4" y="5.5">Vue en plan</text>
<g transform="translate({{.Width}} 0)"><path class="north" d="M-4.5 2.5l1.6 4.6-1.6-1-1.6 1z"/><text class="caption" x="-9.4" y="6">N</text></g>
<g transform="translate(4 {{.Height}})"><path class="scale-bar" d="M0 -4.5v1.2h{{.ScaleBarWidth}}v-1.2"/><text x="{{.ScaleBarWidth}}" dx="1.5" y="-3">{{formatCompact .ScaleBarM 0}}&nbsp;m</text></g>
</svg>
{{end}}
{{with .Roof.Perspective}}
<svg width="{{.Width}}mm" height="{{.Height}}mm" viewBox="0 0 {{.Width}} {{.Height}}">
{{template "drawing" .}}
<text class="caption" x="4" y="5.5">Vue 3D</text>
</svg>
{{end}}
</div>
<p class="legend"><span><i class="panel"></i>Panneaux</span>{{if .Roof.HasShade}}<span><i class="shade"></i>Zone d’ombre</span>{{end}}</p>
{{template "faceTable" .Roof.FirstTable}}
{{template "footer" .}}
</section>

{{range .Roof.FollowingTables}}
<section class="page">
<header>
<p class="eyebrow">Votre installation</p>
<h2>Pans de toiture (suite)</h2>
</header>
{{template "faceTable" .}}
{{template "footer" $}}
</section>
{{end}}
