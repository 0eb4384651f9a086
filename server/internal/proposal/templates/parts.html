{{define "footer"}}
<footer>
<span class="issuer">{{.Installer.Name}}</span>
<span>Étude non contractuelle · Version {{.Version}} du {{formatDate .IssuedOn}}</span>
<span class="page-number"></span>
</footer>
{{end}}

{{define "address"}}
{{with .Address}}<p>{{.}}</p>{{end}}
{{if or .Postcode .City}}<p>{{.Postcode}} {{.City}}</p>{{end}}
{{end}}

{{define "drawing"}}<use href="#{{.DrawingID}}" transform="translate({{.X}} {{.Y}}) scale({{.Scale}})" stroke-width="{{.StrokeWidth}}"/>{{end}}

{{define "chart"}}
<svg class="chart" width="{{.Width}}mm" height="{{.Height}}mm" viewBox="0 0 {{.Width}} {{.Height}}">
{{- range .GridLines}}
<line x1="{{$.Left}}" x2="{{$.Width}}" y1="{{.Y}}" y2="{{.Y}}"{{if .IsZero}} class="zero"{{end}}/><text class="scale" x="{{$.Left}}" dx="-1.5" y="{{.Y}}" dy="0.9">{{.Text}}</text>
{{- end}}
{{- range .Bars}}<rect class="{{.Class}}" x="{{.X}}" y="{{.Y}}" width="{{.Width}}" height="{{.Height}}"/>{{end}}
{{- range .Areas}}<polyline class="{{.Class}}" points="{{.Points}}"/>{{end}}
{{- range .Labels}}<text class="{{.Class}}" x="{{.X}}" y="{{.Y}}">{{.Text}}</text>{{end}}
</svg>
{{end}}
