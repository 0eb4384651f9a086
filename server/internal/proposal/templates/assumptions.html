<section class="page">
<header>
<p class="eyebrow">Hypothèses et sources</p>
<h2>Comment ces chiffres sont calculés</h2>
</header>
<table class="assumptions">
<tbody><tr><td>Productible de référence, département {{.Departement}} <span class="muted">(sud, 30°, avant pertes)</span></td><td><strong>{{formatNumber .Content.ReferenceYield 0}}&nbsp;kWh par kWc</strong></td></tr></tbody>
<tbody><tr><td>Pertes du système <span class="muted">(onduleur, câbles, salissure)</span></td><td><strong>{{formatCompact .Content.SystemLossPct 1}}&nbsp;%</strong></td></tr></tbody>
<tbody><tr><td>Consommation annuelle du foyer</td><td><strong>{{formatNumber .Content.ConsumptionKWh 0}}&nbsp;kWh</strong></td></tr></tbody>
<tbody><tr><td>Part consommée en journée</td><td><strong>{{formatCompact .Content.DaytimeSharePct 1}}&nbsp;%</strong></td></tr></tbody>
<tbody><tr><td>Prix d’achat de l’électricité</td><td><strong>{{formatEuros .Finance.BuyPrice 4}} par kWh</strong></td></tr></tbody>
<tbody><tr><td>Prix de vente du surplus</td><td><strong>{{formatEuros .Finance.SellPrice 4}} par kWh</strong></td></tr></tbody>
</table>
<div class="method">
<div>
<h3>Production</h3>
<p>Le productible du département est corrigé, pan par pan, de la pente, de l’orientation, de l’ombrage et des pertes du système. C’est une moyenne sur plusieurs années&nbsp;: la production réelle varie avec la météo et le relief.</p>
</div>
<div>
<h3>Autoconsommation</h3>
{{- if eq .Content.DaytimeShareSource "load_curve"}}
<p>La production est comparée heure par heure aux relevés de votre compteur Linky. Les mois sans relevés sont complétés par le profil national des foyers.</p>
{{- else if eq .Content.DaytimeShareSource "standard_profile"}}
<p>La production est comparée heure par heure au profil national des foyers. Les relevés de votre compteur Linky permettraient d’affiner ce résultat.</p>
{{- else}}
<p>La part consommée en journée a été estimée par votre installateur, et non mesurée. Les journées moyennes sont données à titre d’illustration.</p>
{{- end}}
</div>
<div>
<h3>Économies</h3>
<p>Les tarifs et la production sont supposés constants pendant 20&nbsp;ans. L’entretien, le remplacement de l’onduleur, le vieillissement des panneaux et le financement ne sont pas comptés.</p>
</div>
</div>
<div class="notice">
<h3>Étude valable jusqu’au {{formatDate .ValidUntil}}</h3>
<p>Ce document est une étude non contractuelle. Il ne constitue pas un devis et ne vous engage à rien. Les résultats sont des estimations et ne sont pas garantis.</p>
</div>
<div class="contact {{.Installer.GetSizeClass}}">
<div>
<p class="eyebrow">Votre installateur</p>
<h3 class="party">{{.Installer.Name}}</h3>
{{template "address" .Installer.Party}}
</div>
<div>
{{with .Installer.Phone}}<p><strong>{{.}}</strong></p>{{end}}
{{with .Installer.Email}}<p><strong>{{.}}</strong></p>{{end}}
<p>SIREN {{formatSIREN .Installer.SIREN}}</p>
{{with .Installer.RGENumber}}<p>Qualification RGE {{.}}</p>{{end}}
</div>
</div>
<p class="credit">{{.DataCredit}}</p>
{{template "footer" .}}
</section>
